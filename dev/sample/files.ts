import sharp from 'sharp';

import { renderPicture } from './pictures/render-picture';
import { SAMPLE_PROJECT_IDS } from './project-ids';
import type { SampleContext } from './sample-context';
import { getSampleId } from './sample-id';

export const SAMPLE_FILE_IDS = {
  plan: getSampleId('file', 'plan'),
  measurements: getSampleId('file', 'measurements'),
};

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 120 120">
  <circle cx="60" cy="60" r="58" fill="#A8583B"/>
  <path d="M34 88 60 28l26 60M45 70q15 12 30 0" fill="none" stroke="#FFF8EE" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

const PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1400" height="1400" viewBox="0 0 200 200">
  <rect width="200" height="200" fill="#FBF9F3"/>
  <path d="M70 176H24V24h152v152H92M116 24v52m0 22v20m0 22v36m0-68h60" fill="none" stroke="#2B3234" stroke-width="3"/>
  <path d="M70 176v-22a22 22 0 0 1 22 22M116 98h22a22 22 0 0 0-22-22m0 42h22a22 22 0 0 1-22 22" fill="none" stroke="#7A8384" stroke-width=".6"/>
  <g fill="#E4DCCD" stroke="#7A8384" stroke-width=".6">
    <rect x="30" y="42" width="16" height="46" rx="3"/><circle cx="66" cy="65" r="10"/>
    <rect x="44" y="112" width="50" height="22" rx="11"/><rect x="134" y="36" width="38" height="32" rx="2"/>
    <rect x="152" y="126" width="18" height="42" rx="9"/>
  </g>
</svg>`;

const MEASUREMENTS_CSV = 'Room,Width (cm),Length (cm)\nLiving room,460,760\nBedroom,300,420\n';

function renderPng(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function seedFiles({ users: { admin, member } }: SampleContext): Promise<void> {
  const projectId = SAMPLE_PROJECT_IDS.penthouse;
  await admin.uploadFile(
    { id: getSampleId('file', 'logo'), purpose: 'logo', name: 'logo.png' },
    await renderPng(LOGO_SVG),
  );
  await member.uploadFile(
    { id: getSampleId('file', 'floor'), projectId, name: 'Floor sample.jpg' },
    await renderPicture(['parquet', '#C9A273']),
  );
  await member.uploadFile(
    { id: SAMPLE_FILE_IDS.measurements, projectId, name: 'Site measurements.csv' },
    Buffer.from(MEASUREMENTS_CSV),
  );
  await admin.uploadFile(
    { id: SAMPLE_FILE_IDS.plan, projectId, name: 'Furniture plan.png' },
    await renderPng(PLAN_SVG),
  );
}
