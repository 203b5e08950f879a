/** Returns the first letters of the first and last words of `name`, without titles such as "Dr.". */
export function getInitials(name: string): string {
  const words = name
    .replace(/^\s*(dr|prof|mr|mrs|ms)\.?\s+/i, "")
    .trim()
    .split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords
    .map(([firstLetter]) => firstLetter)
    .join("")
    .toUpperCase();
}
