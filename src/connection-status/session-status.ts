import type { ConnectionState } from '@/vpn/connection-state';

import { getConnectionNotice } from './connection-notice';
import {
  describeTraffic,
  getConnectionPresentation,
  getProgressStep,
  type ConnectionTone,
} from './connection-presentation';
import type { StatusContext } from './status-context';

/** What screens other than Home say while a session's traffic is blocked or unprotected. */
export interface SessionStatus {
  tone: ConnectionTone;
  isTrafficBlocked: boolean;
  title: string;
  cause: string;
}

/** Returns null while connected, and when the user has turned the VPN off. */
export function getSessionStatus(
  state: ConnectionState,
  context: StatusContext,
): SessionStatus | null {
  const { status, errorCode, resumeAt, isTrafficBlocked } = state;
  const isOff = status === 'idle' && errorCode === null && resumeAt === null;
  if (isOff || status === 'connected' || status === 'disconnecting') {
    return null;
  }
  const { tone, title } = getConnectionPresentation(state, context);
  return {
    tone: status === 'idle' ? 'recovering' : tone,
    isTrafficBlocked,
    title: describeTraffic(state, context.t),
    cause: describeError(state, context) ?? getProgressStep(state, context.t) ?? title,
  };
}

function describeError(state: ConnectionState, context: StatusContext): string | undefined {
  if (state.errorCode === 'offline') {
    return context.t('connection.waitingForNetwork');
  }
  return state.errorCode ? getConnectionNotice(state, context)?.title : undefined;
}
