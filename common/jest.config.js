// The rules use Accra time in every zone. This one is 12:45 ahead and has daylight saving time, so
// a rule that reads the local clock fails its tests.
process.env.TZ = 'Pacific/Chatham';

export default {
  transform: {},
  setupFiles: ['./jest.setup.js'],
  // Jest's default on 2 cores is 1.
  maxWorkers: 2,
};
