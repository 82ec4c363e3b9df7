const PurchaseModal = (): null => null;

export default PurchaseModal;
