export const callErrors = {
  call_clash: 409,
  slot_unavailable: 409,
  call_in_past: 409,
  call_too_far_ahead: 409,
  local_time_missing: 409,
  call_not_scheduled: 409,
  too_many_video_participants: 409,
  participant_inactive: 409,
  participant_not_on_project: 409,
  staff_participant_required: 409,
} as const;
