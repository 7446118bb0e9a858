/** Sets the date or time field `label` through the system picker. */
export async function pickValue(device, label: string, value: string) {
  await device.pressButton(new RegExp(`^${label}:`));
  await device.fillPicker(value);
  await device.pressButton(device.t('common.done'));
}
