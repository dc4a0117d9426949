import { getItems, type Library } from './library';
import type { AdviceItem, EmergencyScenario, OrdinaryScenario, PhoneNumber } from './types';

/** Free, quick items with strong evidence that apply to nearly everyone. */
const FIRST_STEP_IDS = ['limit-app-permissions', 'review-phone-plan', 'make-if-then-plans'];

const COMMON_SCENARIO_IDS = [
  'scenario-renting-a-home',
  'scenario-being-laid-off',
  'scenario-just-been-scammed',
  'scenario-cannot-sleep',
  'scenario-caring-for-parent',
];

const COMMON_EMERGENCY_IDS = [
  'scenario-cardiac-arrest',
  'scenario-adult-choking',
  'scenario-stroke',
  'scenario-chest-pain',
  'scenario-severe-bleeding',
  'scenario-building-fire',
];

const MAIN_PHONE_NUMBERS = ['120', '119', '110'];

export function getFirstSteps(library: Library): AdviceItem[] {
  return getItems(library, FIRST_STEP_IDS);
}

export function getCommonScenarios(library: Library): OrdinaryScenario[] {
  return COMMON_SCENARIO_IDS.flatMap(id =>
    library.ordinaryScenarios.filter(scenario => scenario.id === id),
  );
}

export function getCommonEmergencies(library: Library): EmergencyScenario[] {
  return COMMON_EMERGENCY_IDS.flatMap(id =>
    library.emergencies.filter(emergency => emergency.id === id),
  );
}

/** Returns the ambulance, fire and police numbers. */
export function getMainPhoneNumbers(library: Library): PhoneNumber[] {
  const phoneNumbers = library.emergencies.flatMap(emergency => emergency.phoneNumbers);
  return MAIN_PHONE_NUMBERS.flatMap(
    number => phoneNumbers.find(phone => phone.number === number) ?? [],
  );
}
