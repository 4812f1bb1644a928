import { describe, expect, it } from 'vitest';
import { getBookingTerms, getRescheduledTerms } from './booking-terms';

const YOGA = {
  id: 'yoga',
  name: 'Yoga',
  priceMinor: 1500,
  durationMin: 60,
  bufferMin: 10,
};
const TERMS_FOR_TWO = {
  serviceId: 'yoga',
  serviceName: 'Yoga',
  priceMinor: 3000,
  durationMin: 60,
  bufferMin: 10,
};

describe('getBookingTerms', () => {
  it('multiplies only the price by partySize', () => {
    expect(getBookingTerms(YOGA, 2)).toEqual(TERMS_FOR_TWO);
  });
});

describe('getRescheduledTerms', () => {
  const booking = { ...TERMS_FOR_TWO, partySize: 2 };
  const newFields = {
    name: 'Hot yoga',
    priceMinor: 2500,
    durationMin: 90,
    bufferMin: 20,
  };

  it('keeps the agreed terms after the service is edited', () => {
    const terms = getRescheduledTerms(booking, { ...newFields, id: 'yoga' });

    expect(terms).toEqual(TERMS_FOR_TWO);
  });

  it('takes the terms of another service for the same party', () => {
    const terms = getRescheduledTerms(booking, {
      ...newFields,
      id: 'hot-yoga',
    });

    expect(terms).toEqual({
      serviceId: 'hot-yoga',
      serviceName: 'Hot yoga',
      priceMinor: 5000,
      durationMin: 90,
      bufferMin: 20,
    });
  });
});
