from rolelane.blueprint import Blueprint

blueprint = Blueprint("batches", __name__)
