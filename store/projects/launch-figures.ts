import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ProjectProgress } from '@traklin/domain/projects/progress';

import { clearReplica } from '@/store/replica/reducer';

export interface ProjectSummary {
  progress: ProjectProgress;
  overdueCount: number;
  awaitingCount: number;
  previewFileIds: string[];
}

export type StudioCounts = Record<'overdue' | 'late' | 'awaiting', number>;

/** What the top of the Projects list last showed. A launch shows it until the records are loaded. */
export interface LaunchFigures {
  studioCounts?: StudioCounts;
  summariesByProjectId: Record<string, ProjectSummary>;
}

const initialState: LaunchFigures = { summariesByProjectId: {} };

export const launchFiguresSlice = createSlice({
  name: 'launchFigures',
  initialState,
  reducers: {
    saveLaunchFigures: (_state, action: PayloadAction<LaunchFigures>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(clearReplica, () => initialState),
});

export const { saveLaunchFigures } = launchFiguresSlice.actions;
