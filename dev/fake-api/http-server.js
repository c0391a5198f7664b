import axios, { AxiosError, AxiosHeaders } from 'axios';
import { ApiError } from './replies.js';
import { handleRequest, matchOperation } from './router.js';
import { cloneJson } from './state.js';

const ERROR_CODES_BY_FAILURE = {
  network: AxiosError.ERR_NETWORK,
  timeout: AxiosError.ECONNABORTED,
};

function parseRequest(config) {
  const { pathname, searchParams } = new URL(axios.getUri(config), 'http://api.trofare.test');
  return {
    method: config.method.toUpperCase(),
    path: pathname,
    query: Object.fromEntries(searchParams),
    // axios has already serialized a JSON body, and leaves FormData as it is.
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.get('Authorization'),
  };
}

function createTransportError(failure, config) {
  return new AxiosError(`request failed: ${failure}`, ERROR_CODES_BY_FAILURE[failure], config, {});
}

/** Returns the axios response for `reply`, or throws it in an AxiosError as a real adapter does. */
function settleReply({ status, body, headers }, config) {
  const response = { status, data: body, headers: new AxiosHeaders(headers), config };
  if (!config.validateStatus || config.validateStatus(status)) return response;

  const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
  throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
}

/** An `operation` is a method and a path, such as "POST /fare-reports" or "DELETE /posts/{id}". */
export function createHttpServer(context, validateReply) {
  const requests = [];
  const internalErrors = [];
  const pendingFaults = [];
  let transportFailure = null;

  function consumeFault(request) {
    const index = pendingFaults.findIndex(({ operation }) => matchOperation(operation, request));
    return index === -1 ? {} : pendingFaults.splice(index, 1)[0];
  }

  function createReply(request, fault) {
    try {
      const reply = cloneJson(fault.reply ?? handleRequest(context, request));
      validateReply({ method: request.method, url: request.path, ...reply });
      return reply;
    } catch (error) {
      internalErrors.push(error);
      throw error;
    }
  }

  return {
    /** Every attempted request, failed ones included: `{ method, path, query, body, authorization }`. */
    requests,
    /** Contract violations and crashes. The app catches these, so a test must check that it is empty. */
    internalErrors,

    async httpAdapter(config) {
      const request = parseRequest(config);
      requests.push(request);
      if (transportFailure) throw createTransportError(transportFailure, config);

      const fault = consumeFault(request);
      if (fault.resumePromise) await fault.resumePromise;

      const reply = createReply(request, fault);
      if (fault.isReplyDropped) throw createTransportError('timeout', config);
      return settleReply(reply, config);
    },

    /** Fails all requests with `failure`, which is 'network' or 'timeout'. null ends the failure. */
    setTransportFailure(failure) {
      transportFailure = failure;
    },

    failNextRequest(operation, { status, code, fields, headers }) {
      const { reply } = new ApiError(status, code, fields);
      pendingFaults.push({ operation, reply: { ...reply, headers } });
    },

    /** The next matching request is applied, and its caller gets a timeout. */
    dropNextReply(operation) {
      pendingFaults.push({ operation, isReplyDropped: true });
    },

    /** The next matching request is not applied until the returned function is called. */
    stallNextRequest(operation) {
      let resumeRequest;
      const resumePromise = new Promise((resolve) => {
        resumeRequest = resolve;
      });
      pendingFaults.push({ operation, resumePromise });
      return resumeRequest;
    },
  };
}
