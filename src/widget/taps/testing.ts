import type { CallTap } from '@/scene/tap';

/** A target that is text names entities. */
export function testCall(action: string, target?: string | object, data?: Record<string, unknown>): CallTap {
  const [domain = '', service = ''] = action.split('.');
  return {
    kind: 'call',
    domain,
    service,
    data,
    target: typeof target === 'string' ? { entity_id: target } : { ...target },
  };
}
