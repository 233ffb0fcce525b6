import {
  dropRequest,
  limitFault,
  respondAsCaptivePortal,
  respondWithError,
  SIGN_IN_CODE,
} from '../../dev/fakeServer';
import { MAX_RETRY_DELAY_MS } from '../../services/sync/backoff';
import { saveAsNew } from '../../store/conflicts/thunks';
import { selectServiceDownload } from '../../store/offline/selectors';
import { selectPdfUpload } from '../../store/pdf/selectors';
import { retryPdfUpload, savePdfSong } from '../../store/pdf/thunks';
import { signOut, verifyCode } from '../../store/session/thunks';
import { selectSongs } from '../../store/songs/selectors';
import { selectUnsentCount } from '../../store/sync/selectors';
import { buildSetlistItem, buildSongFields } from '../support/factories';
import { startStore, type TestStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

const PICKED_PATH = 'picked/chart.pdf';
const UPLOAD = /POST .*\/pdf/;

let team: TestTeam;
let store: TestStore;

beforeEach(async () => {
  jest.useFakeTimers();
  team = new TestTeam();
  store = await startStore(team, team.member);
});

async function importPdf(
  song: { id?: string; version: number } = { version: 0 },
) {
  store.device.files.contents.set(PICKED_PATH, new Uint8Array([1]));
  const edit = {
    id: song.id,
    version: song.version,
    fields: buildSongFields(),
  };
  const songId = await store.dispatch(savePdfSong(edit, PICKED_PATH));
  await flushPromises();
  return songId;
}

describe('an imported PDF', () => {
  it('is uploaded after its song', async () => {
    const songId = await importPdf();

    expect([...team.db.pdfIds]).toEqual([
      `${songId}/${team.songs[0].pdfFileKey}`,
    ]);
    expect(store.select(selectPdfUpload, songId)).toBeNull();
  });

  it('waits offline and is uploaded after a restart', async () => {
    await store.setConnected(false);
    const songId = await importPdf();
    store = await store.restart();
    expect(store.select(selectPdfUpload, songId)?.status).toBe('waiting');

    await store.setConnected(true);

    expect(team.db.pdfIds.size).toBe(1);
  });

  it('counts as unsent while its upload fails', async () => {
    store.connection.fault = limitFault(UPLOAD, dropRequest);

    const songId = await importPdf();

    expect(store.select(selectPdfUpload, songId)?.status).toBe('failed');
    expect(store.select(selectUnsentCount)).toBe(1);
  });

  it('is retried by itself after a network failure', async () => {
    store.connection.fault = limitFault(UPLOAD, dropRequest);
    await importPdf();
    store.connection.fault = null;

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(team.db.pdfIds.size).toBe(1);
  });

  it('is retried after a refusal only at the user’s request', async () => {
    const message = 'This PDF is damaged.';
    store.connection.fault = limitFault(
      UPLOAD,
      respondWithError(422, { code: 'pdf_damaged', message }),
    );
    const songId = await importPdf();
    store.connection.fault = null;
    store = await store.restart();
    expect(store.select(selectPdfUpload, songId)).toEqual({
      status: 'failed',
      message,
    });

    await store.dispatch(retryPdfUpload(songId));
    await flushPromises();

    expect(team.db.pdfIds.size).toBe(1);
  });

  it('is not inherited by a user who signs in during its upload', async () => {
    let failUpload = () => {};
    store.connection.fault = limitFault(
      UPLOAD,
      () => new Promise((_resolve, reject) => (failUpload = reject)),
    );
    await importPdf();
    await store.dispatch(signOut());
    const { email } = team.leader;
    await store.dispatch(verifyCode({ email, code: SIGN_IN_CODE }));

    failUpload();
    await flushPromises();

    expect(store.select(selectUnsentCount)).toBe(0);
  });

  it('stays where it was picked when storage refuses the song', async () => {
    store.device.storage.writeError = new Error('SQLITE_FULL');

    await expect(importPdf()).rejects.toMatchObject({ code: 'storage_failed' });

    expect([...store.device.files.contents.keys()]).toEqual([PICKED_PATH]);
    expect(store.select(selectSongs)).toEqual([]);
  });

  it('is uploaded for the new song when its song was deleted', async () => {
    const song = team.addSong();
    await store.sync();
    team.deleteSong(song.id);
    await importPdf(song);

    const newId = await store.dispatch(saveAsNew(song.id));
    await store.sync();

    expect([...team.db.pdfIds]).toEqual([expect.stringContaining(newId)]);
    expect(store.select(selectUnsentCount)).toBe(0);
  });
});

describe('the PDF of an upcoming service', () => {
  let songId: string;
  let serviceId: string;

  const getStoredCount = () =>
    store.select(selectServiceDownload, serviceId).storedCount;

  beforeEach(() => {
    const song = team.addPdfSong();
    songId = song.id;
    serviceId = team.addService({ items: [buildSetlistItem(song)] }).id;
  });

  it('is downloaded ahead', async () => {
    await store.sync();

    expect(store.device.files.contents.size).toBe(1);
    expect(getStoredCount()).toBe(1);
  });

  it('is not ready until its owner has uploaded it', async () => {
    const [pdfId] = team.db.pdfIds;
    team.db.pdfIds.clear();
    await store.sync();
    expect(getStoredCount()).toBe(0);

    team.db.pdfIds.add(pdfId);
    await store.sync();

    expect(getStoredCount()).toBe(1);
  });

  it('is not ready when a captive portal answered its download', async () => {
    store.connection.fault = limitFault('/pdf', respondAsCaptivePortal());

    await store.sync();

    expect(getStoredCount()).toBe(0);
  });

  it('is removed when its song is deleted', async () => {
    await store.sync();
    team.deleteSong(songId);

    await store.sync();

    expect(store.device.files.contents.size).toBe(0);
  });

  it('is removed when the membership is revoked', async () => {
    await store.sync();
    team.db.removeMember(team.id, team.member.id);

    await store.sync();

    expect(store.device.files.contents.size).toBe(0);
  });

  it('is removed at sign-out', async () => {
    await store.sync();

    await store.dispatch(signOut());

    expect(store.device.files.contents.size).toBe(0);
  });
});
