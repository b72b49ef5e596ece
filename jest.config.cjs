const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.(js|jsx|mjs)$': ['babel-jest', {
      configFile: false,
      plugins: ['@babel/plugin-transform-export-namespace-from', '@babel/plugin-transform-modules-commonjs', '@babel/plugin-transform-dynamic-import']
    }]
  },
  transformIgnorePatterns: ['/node_modules/(?!plist/)']
}

module.exports = {
  testTimeout: 30000,
  // Jest's default leaves one core idle, which doubles the run on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'services',
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.js']
    },
    {
      displayName: 'screens',
      restoreMocks: true,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/integration/**/*.test.jsx'],
      transform: { '\\.jsx$': 'babel-jest' },
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native[^/]*|react-router-native|@shopify/flash-list|@reduxjs|immer|react-redux|react-error-boundary)/)'
      ],
      moduleNameMapper: {
        // Metro resolves this subpath to its source file, which the worklets plugin needs.
        '^react-native-gesture-handler/ReanimatedSwipeable$': '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable'
      },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.js']
    },
    {
      ...nodeProject,
      displayName: 'e2e',
      globalSetup: '<rootDir>/test/e2e/support/global-setup.js',
      testMatch: ['<rootDir>/test/e2e/**/*.test.js']
    }
  ]
}
