import { randomUUID } from 'node:crypto';
import { getSongFields } from '../../model/songs';
import type {
  Collection,
  FullRecords,
  Member,
  Notification,
  Schemas,
  Song,
  SongRevision,
  Team,
  TeamRole,
  User,
} from '../../model/types';
import { HttpError, throwNotFound } from './http';

export type TeamRow = Omit<Team, 'role'>;

interface Membership {
  teamId: string;
  userId: string;
  role: TeamRole;
  joinedAt: string;
}

export type LoggedChange = Schemas['Deletion'] & { teamId: string };

/** The fake server's rows. Tests read them, and write as other users would. */
export class FakeDatabase {
  readonly users = new Map<string, User>();
  readonly userIdsByToken = new Map<string, string>();
  readonly teams = new Map<string, TeamRow>();
  memberships: Membership[] = [];
  readonly records: { [Name in Collection]: Map<string, FullRecords[Name]> } = {
    songs: new Map(),
    services: new Map(),
    notes: new Map(),
    awayPeriods: new Map(),
  };
  readonly notifications = new Map<string, Notification & { userId: string }>();
  readonly deviceTokens = new Map<string, Schemas['DeviceTokenRequest']>();
  /** Oldest first. */
  readonly songRevisions: SongRevision[] = [];
  readonly noteAuthorIds = new Map<string, string>();
  /** The uploaded PDFs, as "songId/fileKey". */
  readonly pdfIds = new Set<string>();
  /** The result of every text extraction. */
  extractedText = '';
  /** The body of every song usage report. */
  songUsageCsv = 'Title,Author,CCLI number,Count\r\n';
  readonly calendarFeedUrls = new Map<string, string>();
  readonly deletedIds = new Set<string>();
  /** A sync cursor is an index into this log. */
  readonly changeLog: LoggedChange[] = [];

  addUser(fields: Partial<User> = {}): User {
    const user: User = {
      id: randomUUID(),
      email: `user${this.users.size + 1}@example.org`,
      displayName: `User ${this.users.size + 1}`,
      instruments: [],
      accidentalPref: 'auto',
      emailNotifications: true,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    this.users.set(user.id, user);
    return user;
  }

  createToken(userId: string): string {
    const token = randomUUID();
    this.userIdsByToken.set(token, userId);
    return token;
  }

  addTeam(fields: Partial<TeamRow> = {}): TeamRow {
    const team: TeamRow = {
      id: randomUUID(),
      name: 'Sunday Band',
      timeZone: 'America/Chicago',
      inviteCode: `BANDCDE${this.teams.size + 2}`,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    this.teams.set(team.id, team);
    return team;
  }

  /** Adds the user to the team, or changes their role. */
  putMember(teamId: string, userId: string, role: TeamRole = 'member'): void {
    this.removeMember(teamId, userId);
    const joinedAt = new Date().toISOString();
    this.memberships.push({ teamId, userId, role, joinedAt });
    if (role === 'leader') {
      [...this.records.awayPeriods.values()]
        .filter(period => period.teamId === teamId)
        .forEach(({ id }) =>
          this.logChange({ teamId, collection: 'awayPeriods', id }),
        );
    }
  }

  removeMember(teamId: string, userId: string): void {
    const membership = this.findMembership(teamId, userId);
    this.memberships = this.memberships.filter(row => row !== membership);
    this.logChange({ teamId, collection: 'members', id: userId });
  }

  findMembership(teamId: string, userId: string): Membership | undefined {
    return this.memberships.find(
      row => row.teamId === teamId && row.userId === userId,
    );
  }

  findMember(teamId: string, userId: string): Member | undefined {
    const membership = this.findMembership(teamId, userId);
    const user = this.users.get(userId);
    if (!membership || !user) {
      return undefined;
    }
    const { role, joinedAt } = membership;
    const { displayName, instruments } = user;
    return { userId, displayName, instruments, role, joinedAt };
  }

  /** Returns the team as `userId` sees it, or throws 404 for an outsider. */
  getTeam(teamId: string, userId: string): Team {
    const team = this.teams.get(teamId) ?? throwNotFound();
    const { role } = this.findMembership(teamId, userId) ?? throwNotFound();
    const inviteCode = role === 'leader' ? team.inviteCode : null;
    return { ...team, role, inviteCode };
  }

  listTeams(userId: string): Team[] {
    return this.memberships
      .filter(row => row.userId === userId)
      .map(row => this.getTeam(row.teamId, userId));
  }

  requireLeader(teamId: string, userId: string): void {
    if (this.getTeam(teamId, userId).role !== 'leader') {
      throw new HttpError(403, 'leader_required', 'Only leaders can do this.');
    }
  }

  /** Throws 409 if the team would be left without a leader. */
  requireOtherLeader(teamId: string, userId: string): void {
    const hasOtherLeader = this.memberships.some(
      row =>
        row.teamId === teamId && row.role === 'leader' && row.userId !== userId,
    );
    if (!hasOtherLeader) {
      throw new HttpError(
        409,
        'last_leader',
        'Make someone else a leader first.',
      );
    }
  }

  /** Stores `record` as its next version. */
  putRecord<Name extends Collection>(
    collection: Name,
    teamId: string,
    record: FullRecords[Name],
  ): FullRecords[Name] {
    const rows = this.records[collection];
    const version = (rows.get(record.id)?.version ?? 0) + 1;
    const savedRecord = { ...record, version };
    rows.set(record.id, savedRecord);
    this.logChange({ teamId, collection, id: record.id });
    return savedRecord;
  }

  putSong(song: Song): Song {
    const savedSong = this.putRecord('songs', song.teamId, song);
    this.addRevision(savedSong, 'saved');
    return savedSong;
  }

  addRevision(song: Song, kind: SongRevision['kind']): SongRevision {
    const revision: SongRevision = {
      ...getSongFields(song),
      id: this.songRevisions.length + 1,
      songId: song.id,
      kind,
      version: kind === 'saved' ? song.version : null,
      createdAt: song.updatedAt,
      createdBy: song.updatedBy,
    };
    this.songRevisions.push(revision);
    return revision;
  }

  deleteRecord(collection: Collection, teamId: string, id: string): void {
    this.records[collection].delete(id);
    this.deletedIds.add(id);
    this.logChange({ teamId, collection, id });
  }

  /** Throws 410 if the record was deleted, and 409 if `version` is stale. */
  checkVersion(collection: Collection, id: string, version: number): void {
    if (this.deletedIds.has(id)) {
      throw new HttpError(410, 'record_deleted', 'Someone deleted this.');
    }
    const serverRecord = this.records[collection].get(id);
    if (serverRecord && serverRecord.version !== version) {
      throw new HttpError(409, 'version_conflict', 'Someone changed this.', {
        serverRecord,
      });
    }
  }

  logChange(change: LoggedChange): void {
    this.changeLog.push(change);
  }
}
