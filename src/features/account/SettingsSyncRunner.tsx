export function SettingsSyncRunner(): null {
  return null;
}
