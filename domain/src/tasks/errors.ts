export const taskErrors = { assignee_not_staff: 409 } as const;
