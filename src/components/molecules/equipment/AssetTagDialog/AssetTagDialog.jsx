import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Column from "#atoms/Column";
import Text from "#atoms/Text";
import { buildAssetTagHtml } from "#core/equipment/assetTag.js";
import ConfirmDialog from "#molecules/ConfirmDialog";
import { renderSvgToPng } from "#src/utils/svg.js";

/** Shows the QR tag that opens the asset's page, and passes its HTML to `onPrint`. */
const AssetTagDialog = ({ asset, restaurantName, onPrint, onClose }) => {
  const { t } = useTranslation();
  const svgRef = useRef(null);
  const lines = [restaurantName, asset.serialNumber].filter(Boolean);
  const caption = t("equipment.tag.caption");
  const printTag = async () => {
    const qrCodeBase64 = await renderSvgToPng(svgRef.current);
    // Not awaited, so that the dialog closes: an iPad shows the print popover beneath an open Modal.
    onPrint(buildAssetTagHtml({ title: asset.name, lines, caption, qrCodeBase64 }));
  };

  return (
    <ConfirmDialog
      title={t("equipment.tag.title")}
      confirmLabel={t("equipment.tag.print")}
      onConfirm={printTag}
      onClose={onClose}
    >
      <Column gap={2} align="center">
        <Text variant="heading" align="center">
          {asset.name}
        </Text>
        <Text variant="caption">{lines.join(" · ")}</Text>
        <View accessible role="img" aria-label={caption}>
          <QRCode
            value={asset.tagUrl}
            size={240}
            quietZone={24}
            getRef={(svg) => {
              svgRef.current = svg;
            }}
          />
        </View>
        <Text color="muted" align="center">
          {caption}
        </Text>
      </Column>
    </ConfirmDialog>
  );
};

export default AssetTagDialog;
