// Replaces the package `expo` in the tests of the bindings.
import { EventEmitter } from 'node:events';

const emitter = new EventEmitter();

const mockModule = {
  emit: emitter.emit.bind(emitter),
  addListener(eventName: string, listener: () => void) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
  callEngine: jest.fn().mockResolvedValue('null'),
  callSystem: jest.fn().mockResolvedValue('null'),
  getElapsedMs: jest.fn(),
  startTimer: jest.fn(),
  cancelTimer: jest.fn(),
};

export const requireNativeModule = () => mockModule;
