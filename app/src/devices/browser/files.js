const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

export const files = {
  pick: () =>
    new Promise(resolve => {
      const input = element('input', {
        type: 'file',
        oncancel: () => resolve(null),
        onchange() {
          const [file] = input.files;
          resolve({ name: file.name, size: file.size, read: () => file.arrayBuffer() });
        },
      });
      input.click();
    }),

  async save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    element('a', { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  async print({ name, html }) {
    const frame = element('iframe', { title: name, srcdoc: html, className: 'print-frame' });
    frame.onload = () => {
      frame.contentWindow.onafterprint = () => frame.remove();
      frame.contentWindow.print();
    };
    document.body.append(frame);
  },
};
