/** What two settings share when they mean the same: "180 °C", "180°c" and "180 C" all match. */
export function settingKey(setting: string | undefined): string | undefined {
  const key = setting?.replace(/[º˚]/g, '').normalize('NFKC').replace(/[\s°]/g, '').toLowerCase();
  return key === '' ? undefined : key;
}
