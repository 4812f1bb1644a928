import { listChoices } from './choices';

/** Two overlapping bookings, proposed for Ana and Ben. */
function createProposal() {
  const groups = ['09:00', '09:30'].map((time) => ({
    bookings: [
      {
        id: time,
        serviceId: 'cut',
        startAt: `2027-06-07T${time}:00.000Z`,
        durationMin: 60,
        bufferMin: 0,
        partySize: 1,
      },
    ],
    colleagues: ['ana', 'ben'].map((staffId) => ({
      staffId,
      availableSeats: 1,
    })),
  }));
  const assignments = [
    { bookingId: '09:00', staffId: 'ana' },
    { bookingId: '09:30', staffId: 'ben' },
  ];
  return { groups, assignments, isTruncated: false };
}

function listStaffIds(edits) {
  return listChoices(createProposal(), edits).map(({ staffId }) => staffId);
}

it('ignores an edit that collides with another choice', () => {
  expect(listStaffIds([{ bookingId: '09:30', staffId: 'ana' }])).toEqual([
    'ana',
    'ben',
  ]);
});

it('lets an edit take the colleague whom an earlier edit freed', () => {
  const edits = [
    { bookingId: '09:00', staffId: null },
    { bookingId: '09:30', staffId: 'ana' },
  ];

  expect(listStaffIds(edits)).toEqual([null, 'ana']);
});
