import { foldSearchText } from '@cornerpost/contracts';
import { pickCyclically } from './pickCyclically';

// The lengths, 23 and 19, have no common factor, so 437 consecutive indexes give different names.
const GIVEN_NAMES =
  'Lucía Hugo Aitana Pablo Laia Mateo Sofía Iker Noa Andrés Paula Youssef Elena Marc Inés Diego Uxía Raúl Amaia Wei Clara Tomás Ioana'.split(
    ' ',
  );
const SURNAMES =
  'Romero Navarro Serra Domínguez Etxeberria Ortega Castro Muñoz Soler Benali Iglesias Cabrera Lozano Roca Pardo Quintana Marín Varela Ibáñez'.split(
    ' ',
  );

export interface Person {
  name: string;
  contact: string;
}

/** The seed fails every WhatsApp message to this person, so that the back office has a failed notice. */
export const UNREACHABLE_PERSON: Person = { name: 'Ramón Esteve', contact: '+34930000002' };

export function buildPersonName(index: number): string {
  return `${pickCyclically(GIVEN_NAMES, index)} ${pickCyclically(SURNAMES, index)}`;
}

/** Every third person has a phone number; the others have an e-mail address. */
export function buildPerson(index: number): Person {
  const name = buildPersonName(index);
  const email = `${foldSearchText(name).replace(' ', '.')}@example.com`;
  return { name, contact: index % 3 === 0 ? `+34${600_001_000 + index}` : email };
}
