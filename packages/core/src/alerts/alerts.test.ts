import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, daysBetween, wallClock } from '../dates';
import { alertSubjects, deriveAlerts, describeDue, notificationSchedule, urgencyOf } from '.';

const timezone = 'Europe/Ljubljana';
const at = (moment) => ({ now: new Date(moment), timezone });
const medical = (dueOn, id = 'm') => ({ type: 'document', id, name: 'Medical', dueOn });
const harness = (fields) => ({ id: 'h', make: 'Advance', model: 'Bipro', ...fields });
const thresholds = (alerts) => alerts.map(({ thresholdDays }) => thresholdDays);

describe('alerts', () => {
  test('acceptance check 6: an inspection in 20 days has alerts at 14 and 3 days only', () => {
    const subjects = alertSubjects({ equipment: [harness({ nextInspection: '2027-07-21' })] });

    expect(notificationSchedule(subjects, null, at('2027-07-01T10:00Z'))).toMatchObject([
      {
        firesAt: '2027-07-07T07:00:00.000Z',
        title: 'Advance Bipro inspection due in 14 days',
        path: '/equipment/h',
      },
      { firesAt: '2027-07-18T07:00:00.000Z', body: 'Due on Wed 21 July 2027' },
    ]);
  });

  test('they stay at 09:00 across a change of the clocks', () => {
    const alerts = deriveAlerts([medical('2027-04-10')], at('2027-01-01'));

    expect(alerts.map(({ firesAt }) => firesAt)).toEqual([
      '2027-03-11T08:00:00.000Z',
      '2027-03-27T08:00:00.000Z',
      '2027-04-07T07:00:00.000Z',
    ]);
  });

  test('an expiry in 14 days has that alert at 08:59, and not at 09:01', () => {
    const subjects = [medical('2027-07-15')];

    expect(thresholds(deriveAlerts(subjects, at('2027-07-01T08:59+02:00')))).toEqual([14, 3]);
    expect(thresholds(deriveAlerts(subjects, at('2027-07-01T09:01+02:00')))).toEqual([3]);
  });

  test('in any timezone each fires at 09:00, its number of days before the date', () => {
    const zones = ['Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kathmandu', timezone];
    const property = fc.property(fc.nat(4000), fc.constantFrom(...zones), (days, zone) => {
      const dueOn = addDays('2027-03-01', days);
      const alerts = deriveAlerts([medical(dueOn)], { ...at('2027-01-01'), timezone: zone });
      const clocks = alerts.map(({ firesAt }) => wallClock(firesAt, zone));
      expect(clocks.map(({ date, time }) => `${daysBetween(date, dueOn)} ${time}`)).toEqual([
        '30 09:00',
        '14 09:00',
        '3 09:00',
      ]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('retired items, renewed documents and things without a date have none', () => {
    const licence = { seriesId: 'old', type: 'licence', title: '' };
    const subjects = alertSubjects({
      documents: [
        { ...licence, id: 'old', expiresOn: '2027-05-01', createdAt: '2025' },
        { ...licence, id: 'new', expiresOn: '2029-05-01', createdAt: '2027' },
        { ...licence, id: 'ippi', seriesId: 'ippi', expiresOn: null, createdAt: '2020' },
      ],
      equipment: [
        harness({ nextInspection: '2027-06-01', retired: true }),
        harness({ nextInspection: null }),
      ],
    });

    expect(subjects).toEqual([
      { type: 'document', id: 'new', name: 'Licence', dueOn: '2029-05-01' },
    ]);
  });
});

describe('the schedule', () => {
  const reminder = { id: 'reminder', firesAt: '2027-01-01T18:00:00.000Z' };

  test('of 48 items it holds the soonest, 60 in all, with the reminder among them', () => {
    const subjects = Array.from({ length: 48 }, (_, index) =>
      medical(addDays('2027-03-01', (47 - index) * 5), `m${index}`),
    );
    const time = at('2027-01-01T12:00Z');
    const soonest = deriveAlerts(subjects, time).map(({ firesAt }) => firesAt);

    const schedule = notificationSchedule(subjects, reminder, time);

    expect(soonest).toHaveLength(144);
    expect(schedule.map(({ firesAt }) => firesAt)).toEqual([
      reminder.firesAt,
      ...soonest.slice(0, 59),
    ]);
  });

  test('alerts of one day are one notification', () => {
    const wing = { type: 'equipment', id: 'w', name: 'Gin Fuse', dueOn: '2027-07-15' };
    const subjects = [medical('2027-07-04'), wing];

    expect(notificationSchedule(subjects, null, at('2027-06-30'))[0]).toMatchObject({
      title: '2 dates are coming up',
      body: 'Medical expires in 3 days\nGin Fuse inspection due in 14 days',
      path: '/',
    });
  });

  test('a reminder whose time has passed is left out', () => {
    expect(notificationSchedule([], reminder, at('2027-01-01T18:30Z'))).toEqual([]);
  });
});

test.each([
  ['2027-08-01', 'Valid', 'good', 'expires in 31 days'],
  ['2027-07-31', '30 days', 'warning', 'expires in 30 days'],
  ['2027-07-02', '1 day', 'danger', 'expires tomorrow'],
  ['2027-07-01', 'Today', 'danger', 'expires today'],
  ['2027-06-30', 'Expired', 'danger', 'expired yesterday'],
  ['2027-06-20', 'Expired', 'danger', 'expired 11 days ago'],
])('on 1 July, an expiry on %s reads "%s"', (dueOn, label, tone, sentence) => {
  const urgency = urgencyOf('document', dueOn, '2027-07-01');

  expect(urgency).toMatchObject({ label, tone, needsAttention: tone !== 'good' });
  expect(describeDue('document', urgency.daysLeft)).toBe(sentence);
});

test("a fleet item's alert names its owner and serial number, alone or among others", () => {
  const wing = { make: 'Ozone', model: 'Magnum 4', nextInspection: '2027-07-10' };
  const equipment = [
    { ...wing, id: 'a', ownerName: 'Ana', serial: 'MG-1' },
    { ...wing, id: 'b', ownerName: 'Bor', serial: 'MG-2' },
  ];
  const time = { now: new Date('2027-07-01T10:00Z'), timezone: 'Europe/Ljubljana' };
  const bodyFor = (items) =>
    notificationSchedule(alertSubjects({ equipment: items }), null, time)[0].body;
  expect(bodyFor(equipment.slice(0, 1))).toBe('Due on Sat 10 July 2027 · Ana · MG-1');
  expect(bodyFor(equipment)).toMatch(/in 3 days · Ana · MG-1\n.*in 3 days · Bor · MG-2$/);
});
