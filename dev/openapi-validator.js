import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';

const DOCUMENT_ID = 'openapi';

function findPathTemplate(document, url) {
  const [path] = url.split('?');
  return Object.keys(document.paths).find((template) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path),
  );
}

/** Returns the documented response with its JSON pointer, or null. */
function findResponse(document, { method, url, status }) {
  const template = findPathTemplate(document, url);
  const responses = document.paths[template]?.[method]?.responses ?? {};
  const responseKey = status >= 400 && !responses[status] ? 'default' : status;
  const response = responses[responseKey];
  if (!response) return null;

  if (response.$ref) {
    const responseName = response.$ref.split('/').at(-1);
    return { ...document.components.responses[responseName], pointer: response.$ref };
  }
  const escapedTemplate = encodeURIComponent(template.replaceAll('/', '~1'));
  return { ...response, pointer: `#/paths/${escapedTemplate}/${method}/responses/${responseKey}` };
}

/**
 * `document` is the parsed docs/openapi.yaml. Returns `validateReply({ method, url, status, body })`,
 * which throws when the reply does not match it. `url` is a path with an optional query string, and
 * `body` is parsed JSON.
 */
export function createOpenApiValidator(document) {
  // Strict mode would reject the OpenAPI keywords around the schemas. Each test file compiles
  // its own validators, so compile time matters more than run time.
  const ajv = new Ajv({
    strict: false,
    allErrors: true,
    validateSchema: false,
    code: { optimize: false },
  });
  addFormats(ajv);
  ajv.addSchema(document, DOCUMENT_ID);

  return function validateReply({ method, url, status, body }) {
    const replyName = `${status} reply to ${method.toUpperCase()} ${url}`;
    const response = findResponse(document, { method: method.toLowerCase(), url, status });
    if (!response) throw new Error(`openapi.yaml does not document a ${replyName}`);
    if (!response.content?.['application/json']) return;

    const validateBody = ajv.getSchema(
      `${DOCUMENT_ID}${response.pointer}/content/application~1json/schema`,
    );
    if (validateBody(body)) return;

    const reasons = validateBody.errors.map(
      ({ instancePath, message, params }) =>
        `body${instancePath} ${message} ${JSON.stringify(params)}`,
    );
    throw new Error(
      [`The ${replyName} does not match openapi.yaml:`, ...reasons, JSON.stringify(body)].join(
        '\n',
      ),
    );
  };
}
