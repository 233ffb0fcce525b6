import {
  createNewServiceDraft,
  createServiceDraft,
  getServiceDraftFields,
} from '../../../store/drafts/serviceDraft';
import { buildService } from '../../support/factories';

const TIME_ZONE = 'America/Chicago';
const THURSDAY = '2027-01-14';

describe('createNewServiceDraft', () => {
  it('proposes next Sunday at 10:00 to a new team', () => {
    expect(createNewServiceDraft([], THURSDAY, TIME_ZONE)).toMatchObject({
      date: '2027-01-17',
      time: '10:00',
    });
  });

  it('skips a Sunday that has a service', () => {
    const services = [buildService({ startsAt: '2027-01-17T16:00:00Z' })];

    expect(createNewServiceDraft(services, THURSDAY, TIME_ZONE).date).toBe(
      '2027-01-24',
    );
  });

  it('copies the title and time of the latest Sunday service', () => {
    const services = [
      buildService({ title: 'Gathering', startsAt: '2027-01-10T15:30:00Z' }),
      buildService({ title: 'Prayer Night', startsAt: '2027-01-14T01:00:00Z' }),
    ];

    expect(createNewServiceDraft(services, THURSDAY, TIME_ZONE)).toMatchObject({
      title: 'Gathering',
      time: '09:30',
    });
  });
});

describe('getServiceDraftFields', () => {
  it('returns the start that the draft was created from', () => {
    const startsAt = '2027-01-16T20:00:00.000Z';
    const draft = createServiceDraft(
      buildService({ startsAt }),
      'Pacific/Auckland',
    );

    expect(getServiceDraftFields(draft, 'Pacific/Auckland').startsAt).toBe(
      startsAt,
    );
  });

  it('stores blank notes as null', () => {
    const draft = createServiceDraft(
      buildService({ notes: '  \n' }),
      TIME_ZONE,
    );

    expect(getServiceDraftFields(draft, TIME_ZONE).notes).toBeNull();
  });
});
