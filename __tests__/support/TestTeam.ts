import { FakeServer, type TeamRow } from '../../dev/fakeServer';
import type { Song, TeamRole, User } from '../../model/types';
import { buildSong } from './factories';

/** A team on a fake server. Its methods write as another device would. */
export class TestTeam {
  readonly id: string;
  readonly leader: User;
  readonly member: User;

  constructor(
    fields: Partial<TeamRow> = {},
    readonly server = new FakeServer(),
  ) {
    this.id = server.db.addTeam(fields).id;
    this.leader = this.addMember({ displayName: 'Maya Okafor' }, 'leader');
    this.member = this.addMember({ displayName: 'Daniel Kim' });
  }

  get db() {
    return this.server.db;
  }

  get songs(): Song[] {
    return [...this.db.records.songs.values()];
  }

  addMember(fields: Partial<User> = {}, role: TeamRole = 'member'): User {
    const user = this.db.addUser(fields);
    this.db.putMember(this.id, user.id, role);
    return user;
  }

  addSong(fields: Partial<Song> = {}): Song {
    const song = buildSong({
      teamId: this.id,
      updatedBy: this.leader.id,
      ...fields,
    });
    return this.db.putRecord('songs', this.id, song);
  }

  editSong(songId: string, fields: Partial<Song>): Song {
    const song = this.db.records.songs.get(songId);
    return this.addSong({ ...song, updatedBy: this.member.id, ...fields });
  }

  deleteSong(songId: string): void {
    this.db.deleteRecord('songs', this.id, songId);
  }
}
