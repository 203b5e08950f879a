// The test tenants are in other zones, so any use of the device's zone shows as a failure.
process.env.TZ = "America/Los_Angeles";

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first render of a test file compiles every route that it reaches.
  testTimeout: 300_000,
};
