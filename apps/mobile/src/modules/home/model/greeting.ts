const HONORIFIC = /^(dr|prof|mr|mrs|ms)\.?$/i;

function getFirstName(name: string): string {
  return name.split(/\s+/).find((word) => word !== "" && !HONORIFIC.test(word)) ?? name;
}

/** "Good morning, Meera" for a `time` (`HH:mm`) before noon. */
export function formatGreeting(name: string, time: string): string {
  const firstName = getFirstName(name);
  if (time < "12:00") return `Good morning, ${firstName}`;
  if (time < "17:00") return `Good afternoon, ${firstName}`;
  return `Good evening, ${firstName}`;
}
