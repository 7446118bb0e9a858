import type { EndpointInput } from '@traklin/domain/endpoints';
import type { ItemStatus } from '@traklin/domain/items/records';

import type { SamplePicture } from '../pictures/render-picture';

type ItemInput = EndpointInput<'createItem'>;

export interface SampleItem extends Partial<ItemInput> {
  name: string;
  status: ItemStatus;
  /** In major units. */
  unitPrice: number;
  picture?: SamplePicture;
  orderedDaysAgo?: number;
  /** The comment of the client's decision. */
  comment?: string;
  /** An earlier revision that the client rejected. */
  rejectedRevision?: { finish: string; comment: string };
}

/** Each `dayOffset` counts from the studio's date at the time of seeding. */
export interface SampleProject {
  details: Omit<EndpointInput<'createProject'>, 'id'>;
  startDayOffset: number;
  itemsByRoomName: Record<string, SampleItem[]>;
  doneTasks: [title: string, dayOffset: number][];
  openTasks: [title: string, dayOffset: number | null][];
  milestones: [title: string, dayOffset: number][];
}
