import { useState } from 'react';
import { Button } from './Button.jsx';
import { Confirm } from './Confirm.jsx';

/** A button that asks first. `question` holds the Confirm's props, and children go under its text. */
export function ConfirmButton({ question, onConfirm, children, ...button }) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Confirm {...question} onConfirm={onConfirm} onClose={() => setIsAsking(false)}>
          {children}
        </Confirm>
      )}
    </>
  );
}
