export const projectErrors = {
  not_on_team: 403,
  team_member_not_staff: 409,
  project_client_not_client: 409,
  project_name_mismatch: 409,
  project_has_payments: 409,
} as const;
