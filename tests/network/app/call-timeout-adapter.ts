import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

const sendWithNode = getAdapter('http');

/** Applies `timeout` to the whole call, as React Native does. Node applies it to inactivity. */
export const sendWithCallTimeout: AxiosAdapter = async (config) => {
  const timeoutSignal = AbortSignal.timeout(config.timeout!);
  const signals = config.signal ? [timeoutSignal, config.signal as AbortSignal] : [timeoutSignal];
  try {
    return await sendWithNode({ ...config, timeout: 0, signal: AbortSignal.any(signals) });
  } catch (error) {
    const message = `timeout of ${config.timeout}ms exceeded`;
    throw timeoutSignal.aborted ? new AxiosError(message, AxiosError.ECONNABORTED, config) : error;
  }
};
