import { html } from 'hono/html';
import { renderPage, type Html } from './layout';

export function renderPrivacyPage(supportEmail: string): Html {
  return renderPage(
    'Lintel privacy policy',
    html`<p>
        Lintel uses your data only to run the app. It shows no ads, does no tracking and sells no data.
      </p>
      <h2>What we store</h2>
      <ul>
        <li>Your e-mail address, your currency and a one-way hash of your password.</li>
        <li>
          What you enter: homes, projects, items, costs, payments, quotes, suppliers' names and phone numbers,
          checklists and conversations with the assistant. A copy stays on your phone so that the app works
          offline.
        </li>
        <li>
          The photos that you add. Your phone resizes them and removes their location before uploading them,
          and only your account can download them. Lintel sees no other photo in your library.
        </li>
        <li>
          How many assistant messages you sent each month, and a second copy of each reply for about a week,
          so that a retry isn't counted twice.
        </li>
        <li>
          If you report a reply, a copy of it and its suggestions, linked to your account. We read it to
          improve the assistant's safety.
        </li>
        <li>
          If you buy Premium, the date and a one-way hash of the store's reference for the purchase. We never
          see your card details.
        </li>
        <li>
          Your network address, for about two hours after you sign up, sign in, reset your password or confirm
          a purchase, to stop password guessing and other abuse.
        </li>
      </ul>
      <p>
        Our server logs hold no addresses, passwords or text that you wrote. Reminders are scheduled on your
        phone.
      </p>
      <h2>Who else receives it</h2>
      <ul>
        <li>
          When you message the assistant, the AI service that writes the reply receives the last 20 messages
          of that conversation, your currency, and the project's name, item titles and kinds, and budget and
          actual totals.
        </li>
        <li>Our mail service receives your e-mail address when you ask to reset your password.</li>
        <li>
          Apple or Google handles your purchase, receives your account's random identifier and confirms the
          purchase to us.
        </li>
      </ul>
      <h2>Deleting your data</h2>
      <p>
        Things that you delete in the app stay in your account, hidden, so that your other devices learn of
        the change. A photo is erased 30 days after you delete it, or the item, project or home that holds it.
      </p>
      <p>
        Deleting your account, in Settings or <a href="delete-account">on this site</a>, erases the account
        and everything in it at once. Backups that still contain it are removed within 30 days.
      </p>
      <p>
        If a purchase was refunded, we keep its hash and the refund's dates, with no link to you, so that it
        can't be used again.
      </p>
      <h2>Contact</h2>
      <p>
        For a copy of your data, choose Export all my data in Settings. To ask a question or have your data
        corrected, write to
        <a href="mailto:${supportEmail}">${supportEmail}</a>.
      </p>`,
  );
}
