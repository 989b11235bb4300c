import { deriveId } from '../../src/domain/ids';
import type { IntakePreset } from '../../src/domain/intake/intake-preset';
import type { Medication } from '../../src/domain/medications/medication';
import type { ItemFields } from '../../src/stores/named-list-store';

function createSampleMedication(name: string, dose: string): ItemFields<Medication> {
  return { id: deriveId(`sample-medication/${name}`), name, dose, isArchived: false };
}

export const MIDODRINE = createSampleMedication('Midodrine', '5 mg');
export const FLUDROCORTISONE = createSampleMedication('Fludrocortisone', '0.1 mg');
export const IBUPROFEN = createSampleMedication('Ibuprofen', '200 mg');

export const ELECTROLYTE_DRINK: ItemFields<IntakePreset> = {
  id: deriveId('sample-preset/electrolyte-drink'),
  name: 'Electrolyte drink',
  fluidMl: 500,
  sodiumMg: 1000,
};
