import copy from 'copy-to-clipboard';

export const sharing = {
  // navigator.clipboard needs HTTPS, and HQ often runs on a plain local network.
  async copy(text) {
    if (!(await copy(text, { format: 'text/plain' })))
      throw new Error('The browser refused to copy');
  },
  canShare: 'share' in navigator,
  // Sharing rejects when the person closes the share sheet, which is no fault.
  share: text => navigator.share({ text }).catch(() => {}),
  // A desktop browser ignores a tel: link without a word, so only a touch device is asked to dial.
  async call(phoneNumber) {
    if (!matchMedia('(pointer: coarse)').matches) throw new Error('This device cannot dial');
    location.assign(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
};
