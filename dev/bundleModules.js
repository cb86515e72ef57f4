const PHONE_DEVICES = 'app/src/devices/phone/index.js';
const NOT_FOR_PHONES =
  /^(dev|e2e|server|app\/web|app\/src\/devices\/browser|(app|packages)\/(.*\/)?test)\//;

/** Throws unless `modules`, a bundle's files from the repository's root, are fit for a release. */
export function checkModules(platform, modules) {
  if (!modules.includes(PHONE_DEVICES))
    throw new Error(`The ${platform} bundle lacks ${PHONE_DEVICES}`);

  const strays = modules.filter(file => NOT_FOR_PHONES.test(file));
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle must not hold:\n${strays.join('\n')}`);
}
