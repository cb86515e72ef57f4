import { MINUTE_MS } from '@lanterne/shared/constants';
import { useEffect, useReducer, useRef, useState } from 'react';
import './controls.css';

const SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '360 × 640': { width: 360, height: 640 },
};

/** `choices` maps each button's label to what it does. `chosen` is the label that holds now. */
function Group({ title, choices, chosen }) {
  const [isBusy, setIsBusy] = useState(false);

  async function run(action) {
    setIsBusy(true);
    await Promise.resolve(action()).finally(() => setIsBusy(false));
  }

  return (
    <fieldset disabled={isBusy}>
      <legend>{title}</legend>
      {Object.entries(choices).map(([label, action]) => (
        <button key={label} aria-pressed={chosen && label === chosen} onClick={() => run(action)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}

function PhoneControls({ preview }) {
  const { phone, rider } = preview;
  const setBattery = battery => () => Object.assign(phone.settings, { battery });
  return (
    <>
      <Group
        title="Rider"
        chosen={rider.isRiding ? 'Ride' : 'Stop'}
        choices={{
          Ride: () => preview.setRiding(true),
          Stop: () => preview.setRiding(false),
        }}
      />
      <Group
        title="Connection"
        chosen={rider.isOnline ? 'Online' : 'Offline'}
        choices={{ Online: () => preview.setOnline(true), Offline: () => preview.setOnline(false) }}
      />
      <Group
        title="Move the clock on, for everyone"
        choices={{
          '1 min': () => preview.advance(MINUTE_MS),
          '5 min': () => preview.advance(5 * MINUTE_MS),
          'To my finish': preview.rideToFinish,
          "To the event's end": preview.advanceToEnd,
        }}
      />
      <Group
        title="Trail Run"
        choices={{
          'Start in 31 min': () => fetch('/demo/put-trail-run-back', { method: 'POST' }),
        }}
      />
      <Group
        title="Location permission"
        chosen={{ always: 'Allowed', denied: 'Denied' }[phone.settings.location]}
        choices={{
          Allowed: () => phone.gps.setPermission('always'),
          Denied: () => phone.gps.setPermission('denied'),
        }}
      />
      <Group
        title="Battery"
        chosen={phone.settings.battery > 0.5 ? 'Charged' : 'Low'}
        choices={{ Charged: setBattery(0.82), Low: setBattery(0.09) }}
      />
      <h2>Spoken aloud</h2>
      {phone.log.spoken.length === 0 && <p>Nothing yet.</p>}
      {phone.log.spoken.slice(-4).map(({ text }, index) => (
        <p key={index}>“{text}”</p>
      ))}
    </>
  );
}

function NewTab({ href, children }) {
  return (
    <a href={href} target="_blank" rel="noreferrer">
      {children}
    </a>
  );
}

function Logins({ event }) {
  return (
    <>
      <h2>{event.name}</h2>
      <p>
        Event code <b>{event.code}</b>
      </p>
      {event.spareBibs.map(({ bib, name, remark, guardianUrl }) => (
        <p key={bib}>
          Bib <b>{bib}</b>, <b>{name}</b> {remark && `(${remark})`}{' '}
          {guardianUrl && <NewTab href={guardianUrl}>Answer as their guardian</NewTab>}
        </p>
      ))}
      {event.spareStaff.map(({ staffCode, name }) => (
        <p key={staffCode}>
          Staff code <b>{staffCode}</b> ({name})
        </p>
      ))}
    </>
  );
}

export function Controls({ events, hq }) {
  const frame = useRef(null);
  const [size, setSize] = useState(Object.keys(SIZES)[innerHeight < 900 ? 1 : 0]);
  const [, redraw] = useReducer(count => count + 1, 0);
  const preview = frame.current?.contentWindow.preview;
  const sizeChoices = Object.fromEntries(
    Object.keys(SIZES).map(label => [label, () => setSize(label)]),
  );

  useEffect(() => {
    const timer = setInterval(redraw, 300);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="preview">
      <section>
        <h1>Phone preview</h1>
        <p>
          The app on a simulated phone, one to a tab.{' '}
          <NewTab href={location.pathname}>Open another phone</NewTab>
        </p>
        <h2>HQ</h2>
        <p>
          <NewTab href={hq.url}>Open HQ</NewTab> as <b>{hq.email}</b>, password <b>{hq.password}</b>
        </p>
        {events.map(event => (
          <Logins key={event.code} event={event} />
        ))}
      </section>
      <iframe ref={frame} title="Phone" src="?screen" {...SIZES[size]} />
      <section>
        <Group
          title="Phone"
          chosen={size}
          choices={{
            ...sizeChoices,
            'Restart the app': () => frame.current.contentWindow.location.reload(),
          }}
        />
        {preview && <PhoneControls preview={preview} />}
      </section>
    </main>
  );
}
