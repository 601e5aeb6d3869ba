package billing

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sumac/internal/account"
)

// ErrReceiptInUse means that another account owns the purchase that a receipt proves.
var ErrReceiptInUse = errors.New("receipt belongs to another account")

type purchaseRow struct {
	Purchase
	UserID *string
}

func (purchaseRow) TableName() string { return "purchases" }

// Service attaches verified purchases to accounts.
type Service struct {
	db       *gorm.DB
	verifier Verifier
}

// NewService returns a Service that records only what verifier accepts.
func NewService(db *gorm.DB, verifier Verifier) *Service {
	return &Service{db: db, verifier: verifier}
}

// RedeemReceipt makes userID the only owner of the purchase that receipt proves. It returns the
// users who gained or lost the purchase. With keepOwner, it returns ErrReceiptInUse instead of
// taking the purchase from another user.
func (s *Service) RedeemReceipt(
	ctx context.Context, userID, receipt string, keepOwner bool,
) (affectedUserIDs []string, err error) {
	purchase, err := s.verifier.VerifyReceipt(ctx, receipt)
	if err != nil {
		return nil, err
	}

	stored := purchaseRow{Purchase: purchase}
	err = account.WriteUserData(ctx, s.db, userID, func(tx *gorm.DB) error {
		// The upsert locks the row and returns its previous owner. A refund can shorten the period,
		// and nothing extends it.
		err := tx.Clauses(clause.Returning{}, clause.OnConflict{
			Columns: []clause.Column{{Name: "id"}},
			DoUpdates: clause.Assignments(map[string]any{
				"expires_at": gorm.Expr("least(purchases.expires_at, excluded.expires_at)"),
			}),
		}).Create(&stored).Error
		if err != nil {
			return err
		}
		if keepOwner && stored.UserID != nil && *stored.UserID != userID {
			return ErrReceiptInUse
		}
		return tx.Model(&purchaseRow{}).Where("id = ?", purchase.ID).Update("user_id", userID).Error
	})

	switch {
	case err != nil:
		return nil, fmt.Errorf("record purchase: %w", err)
	case stored.UserID == nil:
		return []string{userID}, nil
	case *stored.UserID != userID:
		return []string{userID, *stored.UserID}, nil
	default:
		return nil, nil
	}
}
