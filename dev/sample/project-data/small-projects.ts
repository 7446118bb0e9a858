import type { SampleProject } from './types';

export const cafe: SampleProject = {
  details: {
    name: 'Harbour Café',
    clientName: 'Harbour Coffee Ltd.',
    clientAddress: 'Hangar 4, Jaffa Port',
    clientTaxNumber: '510000003',
  },
  startDayOffset: -18,
  itemsByRoomName: {
    Bar: [
      {
        name: 'Leather counter stool',
        status: 'ordered',
        unitPrice: 1190,
        vendor: 'Atelier Oren',
        quantity: 8,
        picture: ['stools', '#A9673B'],
        finish: 'Tan leather',
        leadTimeDays: 21,
        orderedDaysAgo: 4,
      },
      {
        name: 'Enamel pendant',
        status: 'draft',
        unitPrice: 680,
        vendor: 'Lumen Works',
        quantity: 5,
        picture: ['pendant', '#A9573C'],
        finish: 'Rust enamel',
      },
    ],
    Terrace: [],
  },
  doneTasks: [['Survey the hangar', -15]],
  openTasks: [
    ['Draw the bar joinery', 4],
    ['Submit the signage permit', 11],
    ['Price the terrace furniture', 16],
  ],
  milestones: [
    ['Design sign-off', 15],
    ['Opening', 96],
  ],
};

export const clinic: SampleProject = {
  details: { name: 'קליניקה ברמת השרון', clientName: 'ד״ר תמר ברק', status: 'on_hold' },
  startDayOffset: -30,
  itemsByRoomName: {},
  doneTasks: [],
  openTasks: [],
  milestones: [],
};

export const guestSuite: SampleProject = {
  details: { name: 'Neve Tzedek Guest Suite', clientName: 'Rachel Adler', status: 'done' },
  startDayOffset: -220,
  itemsByRoomName: {
    Suite: [
      {
        name: 'Reading chair',
        status: 'delivered',
        unitPrice: 4900,
        vendor: 'Atelier Oren',
        picture: ['armchair', '#4E6577'],
        finish: 'Indigo wool',
        leadTimeDays: 35,
        orderedDaysAgo: 160,
      },
    ],
  },
  doneTasks: [
    ['Install the furniture', -120],
    ['Photograph the suite', -110],
  ],
  openTasks: [],
  milestones: [['Handover', -108]],
};
