import type { PropsWithChildren } from 'react';
import { SAMPLE_PROFILES, type SampleProfile } from './samples/profiles';

export function PreviewMessage({ title, text }: { title: string; text: string }) {
  return (
    <div className="message" role="status">
      <h1>{title}</h1>
      {text}
    </div>
  );
}

/** The phone-sized column, with links to the sample learners beside it. */
export function PreviewFrame({ sample, children }: PropsWithChildren<{ sample?: SampleProfile }>) {
  return (
    <>
      <main className="phone">
        {sample && (
          <div className="sample-label">Sample learner: {sample.title}. Nothing is saved.</div>
        )}
        {children}
      </main>
      <nav className="samples" aria-label="Sample learners">
        <h2>Sample learners</h2>
        Simulated histories. They never touch your saved data.
        <a href="/" aria-current={!sample && 'page'}>
          Your own data
        </a>
        {SAMPLE_PROFILES.map(({ id, title }) => (
          <a key={id} href={`?sample=${id}`} aria-current={id === sample?.id && 'page'}>
            {title}
          </a>
        ))}
      </nav>
    </>
  );
}
