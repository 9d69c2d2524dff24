/** React Native's clock does not start with the app, so it says when the launch was. A browser's does. */
export function msSinceLaunch(): number {
  const { rnStartupTiming } = performance as { rnStartupTiming?: { startTime?: number } };
  return performance.now() - (rnStartupTiming ? (rnStartupTiming.startTime ?? Number.NaN) : 0);
}
