import { randomUUID } from 'node:crypto';

export const APPROVED = { needsApproval: false, status: 'approved' };
export const AWAITING = { status: 'awaiting_approval' };

/** Creates the project "Loft" with the room "Kitchen" for the test studio's three users. */
export async function createLoftProject({ admin, member, client }) {
  const projectId = randomUUID();
  const roomId = randomUUID();
  await admin.call('createProject', {
    id: projectId,
    name: 'Loft',
    clientName: 'Sample client',
    memberIds: [member.id],
    clientUserIds: [client.id],
  });
  await admin.call('createRoom', { id: roomId, projectId, name: 'Kitchen' });

  /** Returns the id of a new item, by default three pendants at 450.00. */
  async function createItem(fields = {}) {
    const id = randomUUID();
    const defaults = { name: 'Pendant', quantity: 3, unitPriceMinor: 45_000, currency: 'USD' };
    await admin.call('createItem', { id, projectId, roomId, ...defaults, ...fields });
    return id;
  }
  return { projectId, roomId, createItem };
}
