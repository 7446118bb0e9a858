/** Where a camera photo goes: an item, a thread, or with neither the project's files. */
export interface PhotoTarget {
  projectId: string;
  itemId?: string;
  threadId?: string;
}
