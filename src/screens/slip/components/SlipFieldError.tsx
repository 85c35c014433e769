import type {ReactElement} from 'react';

interface Props {
  id: string;
  error: string | undefined;
}

export default function SlipFieldError({
  id,
  error,
}: Props): ReactElement | null {
  return error ? (
    <p id={id} role="alert" className="w-full text-danger-text">
      {error}
    </p>
  ) : null;
}
