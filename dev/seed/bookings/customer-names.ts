import { faker } from '@faker-js/faker/locale/base';

const BARBER_SERVICE_NAMES = ['Skin fade', 'Cut and beard'];

const BARBER_FIRST_NAMES = splitWords(`
  Aaron Andre Arjun Caleb Daniel Diego Emmett Ethan Gabe Henry Hugo Isaac Jamal
  Jonah Kenji Liam Malik Mateo Miles Noah Owen Rafael Simon Tariq Victor Wes
`);

const SALON_FIRST_NAMES = splitWords(`
  Abby Aisha Alice Anya Bea Camila Carmen Chloe Daphne Elena Ellie Erin Esme
  Farah Fiona Freya Gwen Hazel Ines Iris Jade Julia June Keira Lena Lily Mae
  Margot Mei Nadia Naomi Olivia Paige Quinn Riley Ruby Sofia Talia Vera Zoe
`);

const LAST_NAMES = splitWords(`
  Abbott Ali Alvarez Baker Banks Bennett Brennan Carter Castillo Cohen Cole
  Dalton Duarte Ellis Evans Fischer Flores Foster Garcia Gill Hale Hansen Hayes
  Ito Iyer Jensen Keller Khan Larsen Lee Lopez Mensah Meyer Morales Murphy
  Nguyen Nolan Owens Perez Price Rivera Russo Sato Shah Silva Stone Tran Walsh
`);

export function generateUnusedName(
  serviceName: string,
  usedNames: Set<string>,
): string {
  const firstNames = BARBER_SERVICE_NAMES.includes(serviceName)
    ? BARBER_FIRST_NAMES
    : SALON_FIRST_NAMES;
  const firstName = faker.helpers.arrayElement(firstNames);
  const name = `${firstName} ${faker.helpers.arrayElement(LAST_NAMES)}`;
  return usedNames.has(name)
    ? generateUnusedName(serviceName, usedNames)
    : name;
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}
