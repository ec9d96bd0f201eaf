create index proof_documents_expired on proof_documents (review_id) where status = 'expired';
