import ModalSheet from '../common/ModalSheet';
import BudgetForm from './BudgetForm';

/**
 * The form's state must be inside the sheet. The sheet's portal forwards props one commit late,
 * which would make a controlled text input revert each keystroke.
 */
const BudgetSheet = ({ neighbourhoods, onClose }) => (
  <ModalSheet onClose={onClose}>
    <BudgetForm neighbourhoods={neighbourhoods} />
  </ModalSheet>
);

export default BudgetSheet;
