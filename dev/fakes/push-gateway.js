/** Passes one line about each push to `log`, and delivers nothing. */
export function createFakePushGateway({ log = () => {} } = {}) {
  return {
    async send(_token, { platform, title, body }) {
      log(`Push to ${platform}: ${title}: ${body}`);
      return { isTokenInvalid: false };
    },
  };
}
