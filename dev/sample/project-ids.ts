import { getSampleId } from './sample-id';

export const SAMPLE_PROJECT_IDS = {
  penthouse: getSampleId('project', 'penthouse'),
  gardenHouse: getSampleId('project', 'gardenHouse'),
  cafe: getSampleId('project', 'cafe'),
  clinic: getSampleId('project', 'clinic'),
  guestSuite: getSampleId('project', 'guestSuite'),
};

export function getSampleItemId(itemName: string): string {
  return getSampleId('item', itemName);
}
