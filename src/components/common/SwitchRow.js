import MenuRow from './MenuRow';
import SwitchIndicator from './SwitchIndicator';

const SwitchRow = ({ isOn, onChange, ...props }) => (
  <MenuRow
    role="switch"
    aria-checked={isOn}
    accessory={<SwitchIndicator isOn={isOn} />}
    onPress={() => onChange(!isOn)}
    {...props}
  />
);

export default SwitchRow;
