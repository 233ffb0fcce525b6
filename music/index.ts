export { findChartProblems } from './chart/chartProblems';
export type { ChartProblem } from './chart/chartProblems';
export { inferKey } from './chart/inferKey';
export { layoutChart } from './chart/layoutChart';
export type { LayoutOptions } from './chart/layoutChart';
export { parseChart } from './chart/parseChart';
export { abbreviateLabel } from './chart/sectionLabels';
export { transposeChart } from './chart/transposeChart';
export type {
  Chart,
  ChartChord,
  ChartLayout,
  ChartLine,
  ChartSection,
  LayoutRow,
  LayoutSection,
} from './chart/types';
export {
  getCapoShapeKey,
  getEasiestCapoPositions,
  MAX_CAPO,
} from './theory/capo';
export { getDiatonicChords } from './theory/diatonicChords';
export {
  getKeyMode,
  isSameKey,
  isValidKey,
  KEY_PATTERN,
  listKeys,
  spellKey,
  stepKey,
} from './theory/keys';
export type { AccidentalPref, KeyMode } from './theory/keys';
export { transposeSymbol } from './theory/transposeSymbol';
export type { KeyChange } from './theory/transposeSymbol';
export { listChords } from './chart/chartSymbols';
export { convertToNashville } from './chart/nashville';
export { removeChords } from './chart/removeChords';
export { applySectionOrder, listSectionLabels } from './chart/sectionOrder';
export { getGuitarFingering } from './guitar/fingerings';
export type { GuitarFingering } from './guitar/fingerings';
export { exportChordPro } from './export/exportChordPro';
export { formatChartAsText } from './export/formatChartAsText';
export type { ChartTextOptions } from './export/formatChartAsText';
export { convertPastedText } from './import/convertPastedText';
export { decodeSongFile } from './import/fileChecks';
export { ImportError, MAX_SONG_FILE_BYTES } from './import/ImportError';
export type { ImportErrorCode } from './import/ImportError';
export {
  getTitleFromFileName,
  importSongs,
  iterateSongs,
} from './import/importSongs';
export type { ImportedSong, SongFields } from './import/types';
export { createClickTrack } from './metronome/clickTrack';
export type { ClickTrack } from './metronome/clickTrack';
export {
  appendTap,
  getBeatIndex,
  getBeatsPerBar,
  getTappedBpm,
  MAX_BEATS_PER_BAR,
  MAX_BPM,
  MIN_BEATS_PER_BAR,
  MIN_BPM,
} from './metronome/tempo';
export type { Meter } from './metronome/tempo';
export {
  DEFAULT_REFERENCE_HZ,
  getNearestNote,
  MAX_REFERENCE_HZ,
  MIN_REFERENCE_HZ,
} from './pitch/nearestNote';
export type { NoteReading } from './pitch/nearestNote';
export { createPitchDetector } from './pitch/pitchDetector';
export { createPitchSmoother } from './pitch/pitchSmoother';
