import { getNameKey, type ImportField } from '@dayline/core';
import { getExcerpt } from './cells';

/** A column of any of them gives a row its name. */
export const NAME_FIELDS: ImportField[] = ['name', 'firstName', 'lastName'];

/** A full name, unless the file has a column for only one of its parts. */
const NAME_WORDS = 'name, nom, nombre, nome, naam, namn, navn';

/**
 * The headers of each field, the preferred one first: in English, German,
 * French, Spanish, Italian, Portuguese, Dutch, Polish and the Scandinavian languages.
 */
const ALIASES_BY_FIELD: Record<ImportField, string> = {
  name: `full name, first and last name, name and surname, client, customer,
    guest, patient, vollständiger name, vor- und nachname, kunde, kundin,
    kundenname, nom complet, nom et prénom, nom du client, nombre completo,
    nombre y apellidos, nombre y apellido, nombre del cliente, cliente,
    nome completo, nome e cognome, nominativo, nome do cliente, volledige naam,
    klant, klantnaam, imię i nazwisko, klient, kund, ${NAME_WORDS}, names,
    display name`,
  firstName: `first name, given name, forename, first, fname, vorname, prénom,
    nombre de pila, primeiro nome, voornaam, imię, förnamn, fornavn`,
  middleName: `middle name, additional name, middle, zweiter vorname,
    deuxième prénom, segundo nombre, tussenvoegsel`,
  lastName: `last name, surname, family name, last, lname, second name,
    nachname, familienname, nom de famille, apellidos, apellido, cognome,
    sobrenome, apelido, achternaam, nazwisko, efternamn, efternavn, etternavn`,
  phone: `mobile, mobile phone, phone mobile, mob, cell, cell phone, phone cell,
    handy, handynummer, mobil, mobilnummer, mobiltelefon, portable,
    téléphone portable, téléphone mobile, móvil, teléfono móvil, celular,
    cellulare, telemóvel, mobiel, mobiele telefoon, gsm, komórka,
    telefon komórkowy, phone, telephone, tel, ph, telefon, telefonnummer,
    rufnummer, numéro de téléphone, teléfono, número de teléfono,
    numero di telefono, telefone, telefoon, telefoonnummer, numer telefonu,
    whatsapp, home phone, phone home, landline, festnetz, téléphone fixe,
    day phone, daytime phone, evening phone, night phone, work phone,
    phone work, business phone, secondary phone, alternate phone, other phone`,
  email: `email, email id, mail, e-mail-adresse, courriel, adresse e-mail,
    adresse mail, correo electrónico, correo, posta elettronica,
    indirizzo email, endereço de e-mail, e-mailadres, adres e-mail, e-post,
    home email, personal email, work email, secondary email, other email`,
  notes: `notes, note, team notes, staff notes, internal notes, private notes,
    appointment notes, booking notes, memo, comments, comment, remarks, notizen,
    notiz, bemerkungen, bemerkung, anmerkungen, kommentar, remarques, remarque,
    commentaires, commentaire, notas, nota, observaciones, comentarios,
    commenti, observações, notities, opmerkingen, notatki, uwagi, anteckningar,
    noter, notater`,
  blocked: `blocked, is blocked, banned, blacklisted, gesperrt, blockiert,
    bloqué, bloqueado, bloccato, geblokkeerd, zablokowany`,
  profileId: 'dayline id',
  date: `appointment date, appt date, start date, date, date time,
    date and time, start date time, scheduled date, booking date, datum, termin,
    fecha, data, dato, when, day`,
  time: `start time, appointment time, appt time, time, scheduled time, start,
    starts, start at, starts at, time slot, from, uhrzeit, startzeit, beginn,
    zeit, heure, heure de début, début, hora, hora de inicio, inicio, ora,
    orario, horário, tijd, starttijd, godzina, tid`,
  endTime: `end time, end, ends, end at, ends at, end date time, finish time,
    finish, until, ende, endzeit, bis, heure de fin, fin, hora de fin, ora fine,
    fim, eindtijd, koniec, sluttid`,
  duration: `duration, duration min, duration mins, duration minutes,
    duration in minutes, appointment duration, service duration, minutes, mins,
    length, length min, length mins, dauer, dauer min, durée, duración, durata,
    duração, duur, czas trwania, längd, varighed, varighet`,
  service: `service, service name, services, treatment, appointment type, class,
    leistung, dienstleistung, behandlung, prestation, servicio, servizio,
    trattamento, serviço, dienst, behandeling, usługa, tjänst, behandling, type`,
  staff: `staff, staff member, staff name, team member, employee, employee name,
    stylist, barber, therapist, technician, provider, service provider,
    practitioner, professional, mitarbeiter, mitarbeiterin, employé,
    collaborateur, empleado, profesional, operatore, profissional, medewerker,
    pracownik, personal, with, calendar`,
  partySize: `party size, group size, people, number of people, persons,
    guests, number of guests, attendees, personen, personnes, personas, persone,
    pessoas`,
  price: `total price, appointment price, price, service price, preis, prix,
    precio, prezzo, preço, prijs, cena, pris`,
  status: `status, appointment status, booking status, statut, estado, stato`,
  cancelled: `cancelled, canceled, is cancelled, is canceled, date cancelled,
    date canceled, cancelled date, canceled date, cancelled at, canceled at,
    cancelled on, canceled on, cancellation date, storniert, annulé, cancelada,
    cancelado, annullato, geannuleerd`,
};

/** The headers of a phone column only where its values look like phone numbers. */
const POSSIBLE_PHONE_ALIASES =
  'contact, contact number, contact no, number, home, day, evening, night, work';

/** What a header may add to an alias, as in "Client phone number" and "E-mail 1 - Value". */
const KEY_PREFIX = /^(?:client|customer|guest|patient|contact|primary|main)+/;
const KEY_SUFFIX =
  /(?:number|no|nr|address|value|optional|required|yy|mm|dd|hh)+$/;

const FIELD_BY_KEY = new Map(
  Object.entries(ALIASES_BY_FIELD).flatMap(([field, aliases]) =>
    // `Object.entries` widens the keys to `string`.
    listKeys(aliases).map((key) => [key, field as ImportField]),
  ),
);
const NAME_WORD_KEYS = listKeys(NAME_WORDS);
const POSSIBLE_PHONE_KEYS = listKeys(POSSIBLE_PHONE_ALIASES);
const RANKED_KEYS = [...FIELD_BY_KEY.keys(), ...POSSIBLE_PHONE_KEYS];

export function findAliasField(header: string): ImportField | undefined {
  return FIELD_BY_KEY.get(getHeaderKey(header));
}

export function isNameWord(header: string): boolean {
  return NAME_WORD_KEYS.includes(getHeaderKey(header));
}

export function isPossiblePhoneAlias(header: string): boolean {
  return POSSIBLE_PHONE_KEYS.includes(getHeaderKey(header));
}

/** Orders the headers of one field by preference: Mobile before Telephone, Phone 1 before Phone 2. */
export function compareHeaders(left: string, right: string): number {
  return (
    getRank(left) - getRank(right) ||
    left.localeCompare(right, 'en', { numeric: true })
  );
}

function getRank(header: string): number {
  const index = RANKED_KEYS.lastIndexOf(getHeaderKey(header));
  return index === -1 ? RANKED_KEYS.length : index;
}

function listKeys(aliases: string): string[] {
  return aliases.split(',').map(extractLetters);
}

function getHeaderKey(header: string): string {
  const key = extractLetters(
    getExcerpt(header)
      .replace(/['’]s\b/i, '')
      .replace(/(?<=.)#/, 'number'),
  );
  return RANKED_KEYS.includes(key)
    ? key
    : key.replace(KEY_PREFIX, '').replace(KEY_SUFFIX, '');
}

function extractLetters(text: string): string {
  return getNameKey(text).replace(/\P{L}/gu, '');
}
