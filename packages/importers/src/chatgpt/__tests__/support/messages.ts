export const text = (...parts: unknown[]) => ({ content_type: 'text', parts });
export const multimodal = (...parts: unknown[]) => ({ content_type: 'multimodal_text', parts });

const from =
  (role: string, name: string | null) =>
  (content: string | object, rest = {}) => ({
    author: { role, name },
    content: typeof content === 'string' ? text(content) : content,
    ...rest,
  });

export const user = from('user', null);
export const assistant = from('assistant', null);
export const system = from('system', null);
export const tool = (name: string, content: string | object, rest = {}) =>
  from('tool', name)(content, rest);

/** A private-use marker of this kind, with these fields. */
export const marker = (...fields: string[]) => `\ue200${fields.join('\ue202')}\ue201`;
