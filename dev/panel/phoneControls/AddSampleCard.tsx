import {useState} from 'react';

import {CATEGORIES, DATA_TYPES} from '../../../protocol/catalog';
import {catalogLabels} from '../catalogLabels';
import {Card} from '../components/Card';
import type {PhoneCardProps} from './PhoneCardProps';

const QUANTITY_TYPES = DATA_TYPES.filter(
  dataType => 'healthKitUnit' in dataType,
);

const OPTION_GROUPS = CATEGORIES.map(category => ({
  category,
  dataTypes: QUANTITY_TYPES.filter(dataType => dataType.category === category),
})).filter(group => group.dataTypes.length > 0);

export function AddSampleCard({phone}: Pick<PhoneCardProps, 'phone'>) {
  const [selectedTypeId, setSelectedTypeId] = useState('stepCount');
  const [valueText, setValueText] = useState('1000');
  const [confirmation, setConfirmation] = useState('');

  const dataType = QUANTITY_TYPES.find(({typeId}) => typeId === selectedTypeId);
  if (!dataType) {
    throw new Error(`typeId "${selectedTypeId}" is not a quantity type`);
  }
  const value = Number(valueText);
  const unitLabel = catalogLabels.getUnitLabel(dataType.unitLabelId, value);

  return (
    <Card title="Add a sample">
      <form
        className="sample-form"
        onSubmit={event => {
          event.preventDefault();
          void phone.addSample(dataType, value);
          setConfirmation(
            `Added ${value} ${unitLabel} to Health. If the type is shared, the next sync sends it.`,
          );
        }}>
        <select
          className="field"
          aria-label="Type"
          value={selectedTypeId}
          onChange={event => setSelectedTypeId(event.target.value)}>
          {OPTION_GROUPS.map(({category, dataTypes}) => (
            <optgroup
              key={category}
              label={catalogLabels.getCategoryName(category)}>
              {dataTypes.map(({typeId}) => (
                <option key={typeId} value={typeId}>
                  {catalogLabels.getTypeName(typeId)}
                </option>
              ))}
            </optgroup>
          ))}
        </select>
        <label className="field">
          <input
            aria-label="Value"
            type="number"
            min={0}
            max={1_000_000}
            step="any"
            required
            value={valueText}
            onChange={event => setValueText(event.target.value)}
          />
          <small>{unitLabel}</small>
        </label>
        <button className="button">Add</button>
      </form>
      <output className="muted">{confirmation}</output>
    </Card>
  );
}
