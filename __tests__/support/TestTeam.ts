import { randomUUID } from 'node:crypto';
import { FakeServer, type TeamRow } from '../../dev/fakeServer';
import type {
  LivePosition,
  Notification,
  Service,
  Song,
  TeamRole,
  User,
} from '../../model/types';
import { buildService, buildSong } from './factories';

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

  get services(): Service[] {
    return [...this.db.records.services.values()];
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
    return this.db.putSong(song);
  }

  /** Adds a song whose PDF has been uploaded. */
  addPdfSong(fields: Partial<Song> = {}): Song {
    const song = this.addSong({
      chartType: 'pdf',
      chartText: null,
      pdfFileKey: randomUUID(),
      ...fields,
    });
    this.db.pdfIds.add(`${song.id}/${song.pdfFileKey}`);
    return song;
  }

  editSong(songId: string, fields: Partial<Song>): Song {
    const song = this.db.records.songs.get(songId);
    return this.addSong({ ...song, updatedBy: this.member.id, ...fields });
  }

  deleteSong(songId: string): void {
    this.db.deleteRecord('songs', this.id, songId);
  }

  /** Adds a published service three days from now, unless `fields` differ. */
  addService(fields: Partial<Service> = {}): Service {
    const service = buildService({
      teamId: this.id,
      updatedBy: this.leader.id,
      ...fields,
    });
    return this.db.putRecord('services', this.id, service);
  }

  editService(serviceId: string, fields: Partial<Service>): Service {
    const service = this.db.records.services.get(serviceId);
    return this.addService({ ...service, ...fields });
  }

  /** Sends the socket signal that makes the team's devices sync. */
  notifyDevices(): void {
    this.server.sockets.sendToTeam(this.id, { type: 'sync', teamId: this.id });
  }

  setLivePosition(serviceId: string, position: LivePosition | null): void {
    this.server.sockets.setLivePosition(serviceId, position);
  }

  /** Delivers a notification over the socket and in the next sync. */
  pushNotification(user: User, service: Service, title: string): Notification {
    const notification: Notification = {
      id: randomUUID(),
      teamId: this.id,
      serviceId: service.id,
      title,
      body: service.title,
      createdAt: new Date().toISOString(),
    };
    const { id, teamId } = notification;
    this.db.notifications.set(id, { ...notification, userId: user.id });
    this.db.logChange({ teamId, collection: 'notifications', id });
    this.server.sockets.sendToUser(user.id, {
      type: 'notification',
      notification,
    });
    return notification;
  }
}
