/** What a booking copies from its service, so that later edits of the service leave it as agreed. */
export interface BookingTerms {
  serviceId: string;
  serviceName: string;
  priceMinor: number;
  durationMin: number;
  bufferMin: number;
}

interface PricedService {
  id: string;
  name: string;
  priceMinor: number;
  durationMin: number;
  bufferMin: number;
}

export function getBookingTerms(
  service: PricedService,
  partySize: number,
): BookingTerms {
  return {
    serviceId: service.id,
    serviceName: service.name,
    priceMinor: service.priceMinor * partySize,
    durationMin: service.durationMin,
    bufferMin: service.bufferMin,
  };
}

/** A rescheduled booking keeps its terms unless it moves to another service. */
export function getRescheduledTerms(
  booking: BookingTerms & { partySize: number },
  service: PricedService,
): BookingTerms {
  if (service.id !== booking.serviceId) {
    return getBookingTerms(service, booking.partySize);
  }
  const { serviceId, serviceName, priceMinor, durationMin, bufferMin } =
    booking;
  return { serviceId, serviceName, priceMinor, durationMin, bufferMin };
}
