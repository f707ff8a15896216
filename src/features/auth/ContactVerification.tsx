import { type ReactNode, useState } from 'react';

import type { CodeVerification, ContactInput, ContactKind } from '@/api/generated/types.gen';

import { CodeForm } from './CodeForm';
import { ContactForm } from './ContactForm';

interface ContactVerificationProps {
  initialKind: ContactKind;
  /** Shown above and below the contact step. */
  header: ReactNode;
  footer?: ReactNode;
  submitCode(verification: CodeVerification): Promise<void>;
}

/** The two steps that prove ownership of a phone number or e-mail address. */
export function ContactVerification({ initialKind, header, footer, submitCode }: ContactVerificationProps) {
  const [contact, setContact] = useState<ContactInput>({ kind: initialKind, value: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return <CodeForm contact={contact} submitCode={submitCode} onEditContact={() => setIsCodeSent(false)} />;
  }
  return (
    <>
      {header}
      <ContactForm
        initialContact={contact}
        onCodeSent={(normalizedContact) => {
          setContact(normalizedContact);
          setIsCodeSent(true);
        }}
      />
      {footer}
    </>
  );
}
