import { monthToBill, recipientChoices } from './recipients';

const address = { street: 'Trg 1', postcode: '5220', city: 'Tolmin', country: '' };
const contact = (id, fields = {}) => ({ id, name: id, address: null, vatId: null, ...fields });
const owed = (...months) => months.map((month) => ({ month, operatorId: 'sky' }));

test.each([
  [['2027-08', '2027-07', '2027-05'], '2027-07'],
  [['2027-08', '2027-05'], '2027-08'],
  [['2027-05'], '2027-05'],
  [[], '2027-08'],
])('on 2 August with %j unbilled, the month to bill is %s', (months, month) => {
  expect(monthToBill({ today: '2027-08-02', unbilled: owed(...months) }, 'sky')).toBe(month);
});

test('operators and customers come before passengers, and a former operator only while it owes', () => {
  const contacts = [contact('sky', { archived: true }), contact('old', { archived: true })];
  const awaiting = ['Mia', '', 'mia '].map((passengerName, id) => ({
    id,
    localDate: '2027-07-01',
    startTime: '',
    passengerName,
  }));
  const recipients = [
    { recipientName: 'Tom', recipientOperatorId: null },
    { recipientName: 'Hotel', recipientOperatorId: null, recipientAddress: address },
    { recipientName: 'Sky', recipientOperatorId: 'sky', recipientAddress: address, vatRate: '9.5' },
  ];

  const choices = recipientChoices(contacts, awaiting, { unbilled: owed('2027-07'), recipients });

  expect(choices.map(({ label }) => label)).toEqual([
    'Someone new',
    'sky',
    'Hotel',
    'Mia (2 flights)',
    'Tom',
  ]);
  expect(choices[1].recipient).toMatchObject({ recipientAddress: address, vatRate: '9.5' });
});
