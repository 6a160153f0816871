import { useTranslation } from "react-i18next";
import OptionDialog from "#molecules/OptionDialog";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useSelectNode } from "#src/store/session.js";

const NodePicker = ({ value, restaurantsOnly, onClose }) => {
  const { t } = useTranslation();
  const options = useNodeOptions({ restaurantsOnly });
  const selectNode = useSelectNode();
  return (
    <OptionDialog
      title={t(restaurantsOnly ? "chooseRestaurant" : "chooseNode")}
      options={options}
      value={value}
      onSelect={selectNode}
      onClose={onClose}
    />
  );
};

export default NodePicker;
