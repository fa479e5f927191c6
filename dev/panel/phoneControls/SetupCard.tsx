import {Card} from '../components/Card';

export function SetupCard() {
  return (
    <Card title="Start here">
      <ol className="steps">
        <li>
          On the phone, tap <strong>Start setup</strong>.
        </li>
        <li>
          Tap <strong>Paste from clipboard</strong>, then{' '}
          <strong>Connect</strong>.
        </li>
        <li>
          Tap all three presets, then <strong>Continue</strong>.
        </li>
      </ol>
    </Card>
  );
}
